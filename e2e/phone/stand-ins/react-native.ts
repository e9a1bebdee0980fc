import type { Context } from 'node:vm';
import { ignoreCalls, type AppProcess } from '../app-process';
import { createExpoGlobal } from './expo';
import { WINDOW, type Fabric } from './fabric';
import { createHostObject } from './host-object';
import { createNitroModules } from './mmkv';
import { createSkiaApi } from './skia';
import { createWorkletsModule } from './worklets';

const ANDROID_14 = 34;
const LOG_LEVEL_WARNING = 2;
const EMITTER = ignoreCalls('addListener', 'removeListeners');

const withConstants = (app: AppProcess, constants: object) => ({
  getConstants: () => app.copyIn(constants)
});
const answerNo = (answer: (isOn: boolean) => void) => answer(false);

function createSystemModules(app: AppProcess) {
  const { device } = app;
  const screen = { ...WINDOW, scale: 3, fontScale: 1 };
  const announce = (words: string) => device.announcements.push(words);
  const linking = {
    ...EMITTER,
    getInitialURL: async () => app.launch.link ?? null,
    openSettings: async () => device.openedSettings.push('app')
  };

  return {
    ...(device.os === 'ios'
      ? {
          LinkingManager: linking,
          AccessibilityManager: {
            getCurrentReduceMotionState: answerNo,
            getCurrentVoiceOverState: answerNo,
            announceForAccessibility: announce,
            announceForAccessibilityWithOptions: announce
          }
        }
      : {
          IntentAndroid: linking,
          AccessibilityInfo: {
            isReduceMotionEnabled: answerNo,
            isTouchExplorationEnabled: answerNo,
            announceForAccessibility: announce
          }
        }),
    Appearance: {
      ...EMITTER,
      getColorScheme: () => 'light',
      ...ignoreCalls('setColorScheme')
    },
    AppState: {
      ...EMITTER,
      getConstants: () => ({ initialAppState: app.appState }),
      getCurrentAppState: (answer: (state: object) => void) =>
        answer({ app_state: app.appState })
    },
    DeviceInfo: withConstants(app, { Dimensions: { window: screen, screen } }),
    ExceptionsManager: {
      reportException: ({ message }: { message: string }) =>
        app.reportFault(message)
    },
    ImageLoader: {},
    KeyboardObserver: EMITTER,
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (task: (deadline: object) => void) =>
        app.setTimeout(() => task({ timeRemaining: () => 50 })),
      ...ignoreCalls('cancelIdleCallback')
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (task: () => void) =>
        queueMicrotask(() => app.guard(task))
    },
    NativeDOMCxx: createHostObject(),
    NativeReactNativeFeatureFlagsCxx: {},
    Networking: EMITTER,
    PlatformConstants: withConstants(app, {
      Version: ANDROID_14,
      osVersion: '18.0',
      interfaceIdiom: 'phone',
      reactNativeVersion: { major: 0, minor: 86, patch: 0 }
    }),
    SoundManager: ignoreCalls('playTouchSound'),
    SourceCode: withConstants(app, { scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: createHostObject(withConstants(app, { HEIGHT: 47 })),
    Vibration: { vibrate: (ms: number) => device.vibrationsMs.push(ms) },
    WebSocketModule: EMITTER
  };
}

/** Each of these puts its C++ half into the runtime when its JavaScript asks. */
function createLibraryModules(app: AppProcess, runtime: Context) {
  const install = (createGlobals: () => object) => () =>
    Boolean(Object.assign(runtime, createGlobals()));

  return {
    NativeAnimatedModule: createHostObject(),
    NativeAnimatedTurboModule: createHostObject(),
    NitroModules: {
      install() {
        runtime.NitroModulesProxy = createNitroModules(app);
      }
    },
    ReanimatedModule: {
      installTurboModule: install(() => ({
        __reanimatedModuleProxy: createHostObject({
          getStaticFeatureFlag: () => false,
          getSettledUpdates: () => []
        })
      }))
    },
    RNCSafeAreaContext: withConstants(app, {
      initialWindowMetrics: {
        frame: WINDOW,
        insets: { top: 47, right: 0, bottom: 34, left: 0 }
      }
    }),
    RNGestureHandlerModule: createHostObject(),
    RNSkiaModule: {
      install: install(() => ({
        SkiaApi: createSkiaApi(),
        SkiaViewApi: createHostObject()
      }))
    },
    RNViewShot: {},
    WorkletsModule: {
      installTurboModule: install(() => ({
        __workletsModuleProxy: createWorkletsModule(app, runtime.global)
      })),
      ...ignoreCalls('start')
    }
  };
}

/** The runtime that the app's bundle starts in. */
export function createAppRuntime(app: AppProcess, fabric: Fabric): Context {
  const runtime = app.createRuntime({
    RN$Bridgeless: true,
    RN$registerCallableModule(name: string, load: () => Context) {
      if (name === 'RCTDeviceEventEmitter') {
        app.system.on('link', url => load().emit('url', { url }));
        app.system.on('app-state', state => {
          app.appState = state;
          load().emit('appStateDidChange', { app_state: state });
        });
      }
    },
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: fabric.createUiManager(),
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook(message: string, level: number) {
      if (level >= LOG_LEVEL_WARNING) {
        app.reportFault(message);
      }
    },
    expo: createExpoGlobal(app)
  });

  runtime.nativeModuleProxy = {
    ...createSystemModules(app),
    ...createLibraryModules(app, runtime)
  };

  return runtime;
}
