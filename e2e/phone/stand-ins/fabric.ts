import { ignore, type AppProcess } from '../app-process';
import { createHostObject } from './host-object';

type Props = Record<string, unknown>;

export interface Fiber {
  return: Fiber | null;
  memoizedProps: Props | null;
}

export interface NativeView {
  tag: number;
  name: string;
  props: Props;
  children: NativeView[];
  fiber: Fiber;
}

type Dispatch = (fiber: Fiber, type: string, event: object) => void;
type Measured = (...figures: number[]) => void;

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };

/** Nothing is laid out. This is enough for lists to show rows and charts to plot. */
const VIEW_SIZE = { width: 358, height: 200 };

/** React Native's renderer, as a tree of views that can be read and sent events. */
export class Fabric {
  roots: NativeView[] = [];
  commits = 0;
  private dispatch: Dispatch = ignore;
  private awaitingLayout: NativeView[] = [];

  constructor(private readonly app: AppProcess) {}

  send(view: NativeView, type: string, event: object = {}): void {
    this.dispatch(
      view.fiber,
      type,
      this.app.copyIn({ target: view.tag, ...event })
    );
  }

  createUiManager() {
    const { width, height } = VIEW_SIZE;
    const clone = (view: NativeView, props: Props, children: NativeView[]) =>
      createHostObject({
        ...view,
        props: { ...view.props, ...props },
        children
      });

    return {
      createNode: (
        tag: number,
        name: string,
        _root: number,
        props: Props | null,
        fiber: Fiber
      ) => {
        const view = createHostObject({
          tag,
          name,
          props: props ?? {},
          children: [],
          fiber
        });

        if (props?.onLayout) {
          this.awaitingLayout.push(view);
        }

        return view;
      },
      cloneNodeWithNewProps: (view: NativeView, props: Props) =>
        clone(view, props, view.children),
      cloneNodeWithNewChildren: (view: NativeView) => clone(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view: NativeView, props: Props) =>
        clone(view, props, []),
      appendChild: (view: NativeView, child: NativeView) =>
        view.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: NativeView[], child: NativeView) =>
        set.push(child),
      completeRoot: (_root: number, roots: NativeView[]) => {
        this.roots = roots;
        this.commits++;

        for (const view of this.awaitingLayout.splice(0)) {
          this.app.setTimeout(() =>
            this.send(view, 'topLayout', {
              layout: { x: 0, y: 0, width, height }
            })
          );
        }
      },
      registerEventHandler: (dispatch: Dispatch) => {
        this.dispatch = dispatch;
      },
      measure: (_view: NativeView, done: Measured) =>
        done(0, 0, width, height, 0, 0),
      measureInWindow: (_view: NativeView, done: Measured) =>
        done(0, 0, width, height),
      measureLayout: (
        _view: NativeView,
        _parent: NativeView,
        _fail: unknown,
        done: Measured
      ) => done(0, 0, width, height),
      dispatchCommand: ignore,
      setNativeProps: ignore,
      setIsJSResponder: ignore,
      sendAccessibilityEvent: ignore,
      configureNextLayoutAnimation: ignore,
      unstable_DiscreteEventPriority: 1,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => 0
    };
  }
}
