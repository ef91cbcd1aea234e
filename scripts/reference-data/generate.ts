import { generateAirlines } from './airlines';
import { generateAirports } from './airports';
import { generateLand } from './land';
import { generateTimeZones } from './time-zones';

async function generateTables(): Promise<void> {
  generateTimeZones();
  generateAirlines();
  await generateAirports();
  generateLand();
}

void generateTables();
