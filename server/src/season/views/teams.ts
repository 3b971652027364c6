interface Livery {
  code: string
  colorHex: string
}

// The feed has neither. These are our own choices, close to each team's cars.
const LIVERIES = new Map(
  Object.entries({
    alpine: ['ALP', '#F074B5'],
    'aston-martin': ['AMR', '#229971'],
    audi: ['AUD', '#A8322D'],
    cadillac: ['CAD', '#B39B5E'],
    ferrari: ['FER', '#E8002D'],
    haas: ['HAA', '#9C9FA2'],
    'kick-sauber': ['SAU', '#3FC43F'],
    mclaren: ['MCL', '#FF8000'],
    mercedes: ['MER', '#00C7B1'],
    'racing-bulls': ['RAC', '#7C9CFF'],
    rb: ['RAC', '#7C9CFF'],
    'red-bull': ['RBR', '#2B4BB5'],
    williams: ['WIL', '#1A8FE3'],
  } as const),
)

const NEUTRAL = '#64748B'

export function liveryOf(teamId: string): Livery {
  const [code, colorHex] = LIVERIES.get(teamId) ?? [
    teamId.replaceAll('-', '').slice(0, 3).toUpperCase(),
    NEUTRAL,
  ]
  return { code, colorHex }
}
