import { Linking, Platform } from 'react-native';

// encodeURIComponent keeps parentheses, which delimit the label in a geo: query.
function encodeText(text) {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

function getAppleMapsUrl(pin, label) {
  return pin
    ? `https://maps.apple.com/?ll=${pin}&q=${label || pin}`
    : `https://maps.apple.com/?q=${label}`;
}

function getGeoUrl(pin, label) {
  if (!pin) {
    return `geo:0,0?q=${label}`;
  }
  return label ? `geo:${pin}?q=${pin}(${label})` : `geo:${pin}?q=${pin}`;
}

export const links = {
  /** Opens the pin, labelled with the address, or searches for the address when there is no pin. */
  async openMap({ address, latitude, longitude }) {
    const hasPin = Number.isFinite(latitude) && Number.isFinite(longitude);
    // toFixed avoids exponent notation near the equator and the prime meridian.
    const pin = hasPin ? `${latitude.toFixed(6)},${longitude.toFixed(6)}` : '';
    const label = encodeText(address?.trim() ?? '');
    if (!pin && !label) {
      throw new Error('openMap requires an address, or a latitude and a longitude');
    }

    if (Platform.OS === 'ios') {
      await Linking.openURL(getAppleMapsUrl(pin, label));
      return;
    }
    try {
      await Linking.openURL(getGeoUrl(pin, label));
    } catch {
      // No installed app handles geo: links.
      await Linking.openURL(`https://www.google.com/maps/search/?api=1&query=${pin || label}`);
    }
  },
};
