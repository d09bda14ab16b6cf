import '@expo/metro-runtime';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import {registerRootComponent} from 'expo';
import {TextInput} from 'react-native';

// BottomSheetTextInput calls this on blur; react-native-web has only its old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// Skia's modules read CanvasKit at import time, so the app is required afterwards.
LoadSkiaWeb({locateFile: () => canvasKitUrl}).then(() => {
  registerRootComponent(require('./web/Preview').Preview);
});
