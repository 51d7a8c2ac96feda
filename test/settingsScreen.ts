import { renderApp, selectTab } from './renderApp';

export async function openSettings(seed) {
  const services = await renderApp(seed);
  await selectTab('Settings');
  return services;
}
