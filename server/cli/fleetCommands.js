import { fetchCitiesById, fetchList } from './api.js';
import { createLimitOption } from './input.js';
import { createAction, formatTable } from './output.js';
import { formatPositionAt } from './times.js';

async function formatFleet({ cars }) {
  const citiesById = await fetchCitiesById();
  const rows = cars.map((car) => ({
    Plate: car.plate,
    Name: car.driverName,
    Shift: car.onlineState,
    Position: formatPositionAt(car, car.locatedAt, citiesById.get(car.city)),
    Driver: car.driverId,
    Trip: car.tripId,
  }));
  return formatTable(rows, 'No cars are on shift.');
}

export function addFleetCommands(group) {
  group
    .command('list')
    .description('list the cars on shift, with their last positions')
    .option('--city <city>', 'the city’s id')
    .addOption(createLimitOption())
    .action(createAction((options) => fetchList('/dispatch/fleet', 'cars', options), formatFleet));
}
