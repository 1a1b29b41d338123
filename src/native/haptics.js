import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  notifySuccess: () => trigger('notificationSuccess'),
  notifySelection: () => trigger('selection'),
};
