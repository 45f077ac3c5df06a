import type { ReactElement } from 'react';

import { renderApp } from './renderApp';

/** Renders a component as a route of the app, with every provider around it. */
export function renderScreen(component: () => ReactElement | null) {
  return renderApp({ url: '/component', routes: { component } });
}
