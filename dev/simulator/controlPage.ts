import { SCENARIOS } from './scenarios';
import type { Simulation } from './simulation';
import { findJoinedUnit } from './state';

const STYLE = `
  body { font: 15px/1.4 system-ui, sans-serif; color: #172033; background: #f5f7fb;
    max-width: 960px; margin: 32px auto; padding: 0 20px }
  form { display: grid; grid-template-columns: repeat(auto-fill, minmax(260px, 1fr)); gap: 8px }
  button { font: inherit; color: inherit; text-align: left; padding: 12px; cursor: pointer;
    background: #fff; border: 1px solid #dce3ef; border-radius: 12px }
  button[aria-pressed=true] { background: #e9efff; border-color: #2f59d6 }
  button span { display: block; color: #626c7e }`;

function describeStatus(simulation: Simulation): string {
  const { unit, rides, clips } = simulation;
  return [
    `${rides.length} rides`,
    `${clips.size} clips`,
    `threshold ${unit.thresholdCm} cm`,
    `access point ${unit.isAccessPointOn ? 'on' : 'off'}`,
    `phone ${findJoinedUnit(simulation) ? 'joined' : 'not joined'}`,
  ].join(' · ');
}

/** The page on which a developer picks the scenario. It holds no text from a request or a file. */
export function renderControlPage(simulation: Simulation): string {
  const scenarioButtons = Object.entries(SCENARIOS).map(
    ([name, { description }]) =>
      `<button name="name" value="${name}" aria-pressed="${name === simulation.scenario}">
        <b>${name}</b><span>${description}</span></button>`,
  );
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Leeway unit simulator</title>
    <style>${STYLE}</style>
    <h1>Unit simulator</h1>
    <p>${describeStatus(simulation)}</p>
    <h2>Act as the rider</h2>
    <form method="post">
      <button formaction="/control/join"><b>Join the unit's Wi-Fi by hand</b>
        <span>Continues a sync that shows the manual steps.</span></button>
      <button formaction="/control/clear-faults"><b>Fix the fault</b>
        <span>Switches Bluetooth on, grants permissions, frees space.</span></button>
    </form>
    <h2>Scenario</h2>
    <form method="post" action="/control/scenario">${scenarioButtons.join('')}</form>
    </html>`;
}
