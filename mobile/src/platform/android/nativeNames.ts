// Kotlin declares a constant of the same name and value for each of these.

export const MAIN_COMPONENT_NAME = 'Goldwick';
export const CONFIGURATOR_COMPONENT_NAME = 'GoldwickConfigurator';
export const HEADLESS_TASK_NAME = 'GoldwickBackgroundEvent';

export const DATABASE_NAME = 'goldwick';
export const REFRESH_SCHEDULE_KEY = 'native:refreshSchedule';
export const BUBBLE_KEY = 'native:bubble';
export const WIDGET_KEY_PREFIX = 'native:widget:';
