/** The operator commands; see docs/server.md. */
import { parseArgs } from 'node:util';

import { exportHazards } from './commands/hazards';
import { createSurvey, eraseContact, exportAnswers, exportContacts } from './commands/surveys';
import { readConfig } from './config';
import { type Database, withConnection } from './database/database';
import { migrateDatabase } from './database/migrate';
import { runMain } from './runMain';

interface Command {
  positionalNames: string[];
  optionNames?: string[];
  /** Receives one value for each of `positionalNames`, and returns the line to print. */
  run(
    database: Database,
    positionals: string[],
    options: Partial<Record<string, string>>,
  ): Promise<string>;
}

const COMMANDS: Record<string, Command> = {
  'create-survey': {
    positionalNames: ['survey.json'],
    async run(database, [filePath = '']) {
      const { id, closesAt } = await createSurvey(database, filePath);
      return `Created survey ${id}, which closes at ${closesAt}`;
    },
  },
  'export-answers': {
    positionalNames: ['survey-id', 'output.csv'],
    run: async (database, [surveyId = '', outputPath = '']) =>
      `Submissions exported: ${await exportAnswers(database, surveyId, outputPath)}`,
  },
  'export-contacts': {
    positionalNames: ['survey-id', 'output.csv'],
    run: async (database, [surveyId = '', outputPath = '']) =>
      `Addresses exported: ${await exportContacts(database, surveyId, outputPath)}`,
  },
  'erase-contact': {
    positionalNames: ['email'],
    run: async (database, [email = '']) =>
      `Surveys from which the address was erased: ${await eraseContact(database, email)}`,
  },
  'export-hazards': {
    positionalNames: ['output.geojson|output.csv'],
    optionNames: ['quarter', 'time-band'],
    run: async (database, [outputPath = ''], { quarter, 'time-band': timeBand }) =>
      `Cells exported: ${await exportHazards(database, outputPath, { quarter, timeBand })}`,
  },
};

function formatUsage(name: string, { positionalNames, optionNames = [] }: Command): string {
  return [
    `Usage: npm run ${name} --workspace server --`,
    ...positionalNames.map((positionalName) => `<${positionalName}>`),
    ...optionNames.map((optionName) => `[--${optionName} <value>]`),
  ].join(' ');
}

runMain(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  const command = COMMANDS[name];
  if (command === undefined) {
    throw new RangeError(`command must be one of ${Object.keys(COMMANDS)}, received ${name}`);
  }
  const options = Object.fromEntries(
    (command.optionNames ?? []).map((optionName) => [optionName, { type: 'string' as const }]),
  );
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.length !== command.positionalNames.length) {
    throw new RangeError(formatUsage(name, command));
  }

  // npm runs a workspace script in server/, but paths are relative to where npm was called.
  process.chdir(process.env.INIT_CWD ?? '.');
  const { databaseUrl } = readConfig(process.env);
  await migrateDatabase(databaseUrl);
  console.log(
    await withConnection(databaseUrl, (database) => command.run(database, positionals, values)),
  );
});
