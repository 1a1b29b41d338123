// react-native-web reports the browser window as the screen and ignores the system text size.
// This module reports the phone frame instead, and scales text, draws switches and begins
// presses as a phone does.
import { createContext, useContext, useSyncExternalStore } from 'react';
import { Dimensions, Pressable, StyleSheet, Switch, Text, TextInput } from 'react-native';

const DEFAULT_FONT_SIZE = 14;
const TextScalingContext = createContext({ fontScale: 1 });
const dimensionListeners = new Set();
let fontScale = 1;
let metrics;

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
    const scaling = useContext(TextScalingContext);
    if (scaling.fontScale === 1) {
      return renderUnscaled(props, ref);
    }
    const maxMultiplier =
      props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? scaling.maxMultiplier);
    const multiplier = Math.min(scaling.fontScale, maxMultiplier || Infinity);
    const style = [props.style, getScaledStyle(props.style, multiplier, scaling.isNested)];
    const children = props.children && (
      <TextScalingContext value={{ ...scaling, maxMultiplier, isNested: true }}>
        {props.children}
      </TextScalingContext>
    );
    return renderUnscaled({ ...props, style, children }, ref);
  };
}

/** Gives the text below it the emulated system text size. */
export function FontScaleProvider({ children }) {
  const currentScale = useSyncExternalStore(subscribeToDimensions, () => fontScale);
  return <TextScalingContext value={{ fontScale: currentScale }}>{children}</TextScalingContext>;
}

/** Marks each switch for preview.css. A `:has()` rule restyles the whole page on each DOM change. */
function markSwitches() {
  const renderUnmarked = Switch.render;
  Switch.render = (props, ref) =>
    renderUnmarked({ ...props, dataSet: { switch: props.value ? 'on' : 'off' } }, ref);
}

/** react-native-web reports the start of a press 50 ms late, and a phone at once. */
function removePressDelay() {
  const renderDelayed = Pressable.type.render;
  Pressable.type.render = (props, ref) => renderDelayed({ delayPressIn: 0, ...props }, ref);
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
  removePressDelay();
}
