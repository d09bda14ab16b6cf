import '@expo/metro-runtime';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import {registerRootComponent} from 'expo';
import {TextInput} from 'react-native';

// BottomSheetTextInput calls this on blur; react-native-web has only its old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// Chromium scrolls an `overflow: hidden` container to reveal a focused element,
// which displaces a sheet that is still sliding in.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>[role=dialog] > div {overflow: clip !important}</style>',
);

// react-native-screens hides a covered screen with `display: none`. FlashList would
// measure each row as 0 high, mount every row and lose the scroll offset.
document.head.insertAdjacentHTML(
  'beforeend',
  `<style>
    #root div[style*="display: none"] {display: flex !important}
    #root div[style*="display: none"],
    #root div[style*="display: none"] * {visibility: hidden !important}
  </style>`,
);

// Chromium would interpret a touch that drags a board card as a scroll.
document.addEventListener(
  'touchmove',
  event => {
    if (document.querySelector('[data-testid=lifted-card]')) {
      event.preventDefault();
    }
  },
  {capture: true, passive: false},
);

// Skia's modules read CanvasKit at import time, so the app is required afterwards.
LoadSkiaWeb({locateFile: () => canvasKitUrl}).then(() => {
  registerRootComponent(require('./web/Preview').Preview);
});
