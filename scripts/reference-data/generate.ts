import { generateAirlines } from './airlines';
import { generateAirports } from './airports';
import { generateCities } from './cities';
import { generateCurrencies } from './currencies';
import { generateLand } from './land';
import { generateTimeZones } from './time-zones';

async function generateTables(): Promise<void> {
  generateTimeZones();
  generateAirlines();
  await generateAirports();
  generateCities();
  generateCurrencies();
  generateLand();
}

void generateTables();
