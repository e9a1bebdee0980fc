packages:
  - apps/*
  - packages/*
  - e2e
  - tools
overrides:
  # Later releases break the iOS and Android bundles of react-native-css.
  lightningcss: 1.30.1
onlyBuiltDependencies:
  # Copies its prebuilt libraries into place; CocoaPods fails without them.
  - '@shopify/react-native-skia'
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
patchedDependencies:
  # A photo is upright as the viewfinder showed it, not as the accelerometer guesses.
  # apps/mobile/package.json builds the module from source, or the patch would do nothing.
  expo-camera: patches/expo-camera.patch
  # Decodes and parses a workbook in pieces, so that the screen can draw between them.
  read-excel-file@9.3.20: patches/read-excel-file@9.3.20.patch
