// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './src/App';
import { FatalErrorScrubber } from './src/native/FatalErrorScrubber';
import { createNativeServices } from './src/native/services';

const services = createNativeServices();

function Root() {
  return (
    <FatalErrorScrubber>
      <App services={services} />
    </FatalErrorScrubber>
  );
}

AppRegistry.registerComponent(name, () => Root);
