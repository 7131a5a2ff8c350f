import type { DirectionProviderComponent } from './platform';

/** I18nManager already gives every view and gesture the direction of the whole app. */
export const NativeDirectionProvider: DirectionProviderComponent = ({ children }) => children;
