export const CITY_ID = 'montevideo';
export const CITY = {
  name: 'Montevideo',
  country: 'UY',
  timeZone: 'America/Montevideo',
  currency: 'UYU',
  rates: { base: 5000, perKm: 1200, perMin: 200, minimum: 6000 },
  supportPhone: '+59820000000',
  emergencyPhone: '911',
};
/** What `npm run dev` adds to the city. Tests omit it, so their fares are the same at any hour. */
export const CITY_OPTIONS = {
  fees: { waitPerMin: 200, freeWaitMin: 2, cancellation: 4000, maxExtras: 50_000 },
  tariffs: [
    {
      name: 'Night',
      from: '22:00',
      to: '06:00',
      rates: { base: 6000, perKm: 1450, perMin: 250, minimum: 7200 },
    },
  ],
};
export const START_POSITION = { lat: -34.9035, lng: -56.188 };

export const TEST_PASSWORD = 'flagfall-dev';

function defineLogin(index, fullName, mailbox, description, vehicle) {
  const [make, model, colour] = vehicle.split(' ');
  return {
    fullName,
    description,
    email: `${mailbox}@example.com`,
    phone: `+5989423123${index}`,
    password: TEST_PASSWORD,
    city: CITY_ID,
    vehicle: { make, model, colour, year: 2022 - index, plate: `STX482${index}`, seats: 4 },
  };
}

export const LOGINS = {
  experienced: defineLogin(
    1,
    'Lucía Ferreira',
    'lucia',
    'Approved, six weeks of work',
    'Toyota Corolla White',
  ),
  newcomer: defineLogin(
    2,
    'Mateo Silva',
    'mateo',
    'Approved, no trips yet',
    'Chevrolet Onix Silver',
  ),
  pending: defineLogin(3, 'Camila Rossi', 'camila', 'In review', 'Fiat Cronos Red'),
  rejected: defineLogin(4, 'Bruno Acosta', 'bruno', 'Rejected', 'Renault Logan Grey'),
  suspended: defineLogin(5, 'Valentina Núñez', 'valentina', 'Suspended', 'Nissan Versa Blue'),
};

/** The driver whom the desk sends to take a ride first. */
export const RIVAL_LOGIN = defineLogin(
  6,
  'Diego Pereira',
  'diego',
  'Rival',
  'Volkswagen Virtus Black',
);
