import { expect, test } from '@jest/globals'

import { searchDrivers } from '@/lib/driverSearch'

const drivers = [
  ['VER', 'Max', 'Verstappen', 3, 'Red Bull'],
  ['HUL', 'Nico', 'Hülkenberg', 27, 'Audi'],
  ['BEA', 'Oliver', 'Bearman', 87, 'Haas'],
  ['PER', 'Sergio', 'Pérez', 11, 'Cadillac'],
  ['SAI', 'Carlos', 'Sainz Jr.', 55, 'Williams'],
  ['LIN', 'Arvid', 'Lindblad', null, 'Racing Bulls'],
].map(([code, firstName, lastName, number, teamName]) => ({
  code,
  firstName,
  lastName,
  number,
  teamName,
}))

test.each([
  ['', 'VER HUL BEA PER SAI LIN'],
  ['  ', 'VER HUL BEA PER SAI LIN'],
  ['hulkenberg', 'HUL'],
  ['HÜLK', 'HUL'],
  ['pe\u0301rez', 'PER'],
  ['ver', 'VER'],
  ['verstappen, max ', 'VER'],
  ['sainz jr.', 'SAI'],
  ['#27', 'HUL'],
  ['２７', 'HUL'],
  ['7', ''],
  ['bull', 'VER LIN'],
  ['redbull', 'VER'],
  ['null', ''],
  ['max haas', ''],
])('"%s" finds "%s"', (typed, codes) => {
  expect(
    searchDrivers(drivers, typed)
      .map(({ code }) => code)
      .join(' '),
  ).toBe(codes)
})
