import { answerParentGate, pressTestId } from './actions';
import { renderApp } from './renderApp';

/** Goes from Home through the gate to the report card. */
export async function navigateToReportCard() {
  await pressTestId('parent-button');
  await answerParentGate();
  await pressTestId('open-reportCard');
}

/** Starts the app with the `options` of renderApp, and opens the report card. Returns the services. */
export async function openReportCard(options) {
  const services = await renderApp(options);
  await navigateToReportCard();
  return services;
}
