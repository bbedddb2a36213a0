import type { ComponentType } from 'react';
import * as screens from './screenRegistry';

/** The component of a route. A phone's bundle holds every screen. */
export function getScreen(name: keyof typeof screens): ComponentType {
  return screens[name];
}
