// react-native-web reports the browser window as the screen and ignores the system text size.
// This module reports the phone frame instead and scales text as a phone does.
import { createContext, useContext, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, Switch, Text, TextInput } from 'react-native';

const DEFAULT_FONT_SIZE = 14;
const ParentTextContext = createContext(null);
const dimensionListeners = new Set();
let fontScale = 1;
let metrics;

const getFontScale = () => fontScale;

function subscribeToDimensions(listener) {
  dimensionListeners.add(listener);
  return () => dimensionListeners.delete(listener);
}

function updateMetrics() {
  const { clientWidth: width, clientHeight: height } = document.body;
  metrics = { width, height, fontScale, scale: window.devicePixelRatio };
  dimensionListeners.forEach(listener => listener({ window: metrics, screen: metrics }));
}

/** Emulates the system text size: 2 is 200%. */
export function setFontScale(nextFontScale) {
  fontScale = nextFontScale;
  updateMetrics();
}

function getScaledStyle(style, multiplier, isNested) {
  const { fontSize = isNested ? undefined : DEFAULT_FONT_SIZE, lineHeight } =
    StyleSheet.flatten(style) ?? {};
  return {
    ...(fontSize && { fontSize: fontSize * multiplier }),
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
}

function enableFontScaling(Component) {
  const renderUnscaled = Component.render;

  Component.render = function ScaledText(props, ref) {
    const systemScale = useSyncExternalStore(subscribeToDimensions, getFontScale);
    const parent = useContext(ParentTextContext);
    const maxMultiplier =
      props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? parent?.maxMultiplier);
    const multiplier = Math.min(systemScale, maxMultiplier || Infinity);
    const style =
      multiplier === 1
        ? props.style
        : [props.style, getScaledStyle(props.style, multiplier, parent !== null)];

    return (
      <ParentTextContext value={{ maxMultiplier }}>
        {renderUnscaled({ ...props, style }, ref)}
      </ParentTextContext>
    );
  };
}

/** Marks each switch for preview.css. A `:has()` rule restyles the whole page on each DOM change. */
function markSwitches() {
  const renderUnmarked = Switch.render;
  Switch.render = (props, ref) =>
    renderUnmarked({ ...props, dataSet: { switch: props.value ? 'on' : 'off' } }, ref);
}

export function installDisplayEmulation() {
  updateMetrics();
  window.addEventListener('resize', updateMetrics);
  Dimensions.get = () => metrics;
  Dimensions.removeEventListener = (_type, listener) => dimensionListeners.delete(listener);
  Dimensions.addEventListener = (_type, listener) => ({ remove: subscribeToDimensions(listener) });
  enableFontScaling(Text);
  enableFontScaling(TextInput);
  markSwitches();
}
