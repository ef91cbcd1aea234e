import { generateAirlines } from './airlines';
import { generateAirports } from './airports';
import { generateTimeZones } from './time-zones';

async function generateTables(): Promise<void> {
  generateTimeZones();
  generateAirlines();
  await generateAirports();
}

void generateTables();
