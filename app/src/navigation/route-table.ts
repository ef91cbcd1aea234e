import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** Receives `ScreenProps` of its route. */
  component: ComponentType<never>;
  /**
   * `tab` screens are in the stack of every tab, so Back always returns to where the user came from.
   * `fullScreen` and `modal` screens cover the tab bar.
   */
  level: 'tab' | 'fullScreen' | 'modal';
  options: NativeStackNavigationOptions;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
