import { Command } from 'commander';

import { searchCities } from '../modules/cities';
import { runCommand } from './runCommand';

const MAX_RESULT_COUNT = 20;
const ID_COLUMN_WIDTH = 10;

export const findCityCommand = new Command('find-city')
  .description('Look up the id of a city')
  .argument('<name...>', 'a name, optionally followed by a region or country')
  .action((words: string[]) =>
    runCommand(async ({ db }) => {
      const q = words.join(' ');
      const { items, nextCursor } = await searchCities(db, { q, limit: MAX_RESULT_COUNT });
      if (items.length === 0) throw new Error(`No city matches "${q}".`);

      for (const { id, name, region, country } of items) {
        const label = [name, region, country].filter(Boolean).join(', ');
        console.log(String(id).padEnd(ID_COLUMN_WIDTH) + label);
      }
      if (nextCursor) console.error('More cities match. Add a region or country to the name.');
    }),
  );
