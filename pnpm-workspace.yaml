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
