import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import {
  CONFIGURATOR_COMPONENT_NAME,
  HEADLESS_TASK_NAME,
  MAIN_COMPONENT_NAME,
} from '../platform/android/nativeNames';
import type { AppServices } from '../platform/AppServices';
import { AppRuntime } from '../tasks/AppRuntime';

// The roots are required when an activity starts, so that a headless start loads no screen module.

function loadMainRoot(runtime: AppRuntime): ComponentType {
  const { default: MainRoot }: typeof import('./MainRoot') = require('./MainRoot');
  return () => <MainRoot runtime={runtime} />;
}

function loadConfiguratorRoot(runtime: AppRuntime): ComponentType<{ widgetId: number }> {
  const {
    default: ConfiguratorRoot,
  }: typeof import('./ConfiguratorRoot') = require('./ConfiguratorRoot');
  return ({ widgetId }) => <ConfiguratorRoot runtime={runtime} widgetId={widgetId} />;
}

/** Registers the Headless JS task and the roots of both activities, over one shared runtime. */
export function registerApp(services: AppServices): void {
  const runtime = new AppRuntime(services);
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_NAME,
    () => event => runtime.runBackgroundEvent(event),
  );
  AppRegistry.registerComponent(MAIN_COMPONENT_NAME, () => loadMainRoot(runtime));
  AppRegistry.registerComponent(CONFIGURATOR_COMPONENT_NAME, () => loadConfiguratorRoot(runtime));
}
