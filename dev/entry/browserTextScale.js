import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

// react-native-web has no system text size. This stand-in scales text by `globalThis.previewFontScale` as a phone does.

function scaleComponent(Component) {
  const { render: renderComponent } = Component;
  Component.render = (props, ref) => {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity, style } = props;
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    const factor = allowFontScaling ? Math.min(globalThis.previewFontScale, maxFontSizeMultiplier) : 1;
    const scaledStyle = fontSize && { fontSize: fontSize * factor, lineHeight: lineHeight && lineHeight * factor };
    return renderComponent({ ...props, style: [style, scaledStyle] }, ref);
  };
}

export function enableTextScale() {
  const applyScale = ({ window }) => Object.assign(window, { fontScale: globalThis.previewFontScale });
  applyScale({ window: Dimensions.get('window') });
  Dimensions.addEventListener('change', applyScale);
  [Text, TextInput].forEach(scaleComponent);
}
