import type { LeaderboardScope } from '@core/schemas/ranking'
import { type ReactNode, useState } from 'react'

import { AccountGate } from '@/components/account/AccountGate'
import { Ranking } from '@/components/leaderboard/Ranking'
import { CurrentSeason } from '@/components/picks/CurrentSeason'
import { SeasonChip } from '@/components/picks/SeasonChip'
import { Row, Stack } from '@/components/ui/Layout'
import { Screen } from '@/components/ui/Screen'
import { Segments } from '@/components/ui/Segments'

export function LeaderboardScreen(): ReactNode {
  const [scope, setScope] = useState<LeaderboardScope>('global')
  const [chosen, setChosen] = useState<number>()
  return (
    <Screen fixed>
      <AccountGate>
        <CurrentSeason>
          {(current) => {
            const season = chosen ?? current
            return (
              <Stack grow>
                <Row>
                  <Stack grow>
                    <Segments
                      labels={{ global: 'Global', friends: 'Friends' }}
                      value={scope}
                      onChange={setScope}
                    />
                  </Stack>
                  <SeasonChip season={season} onChange={setChosen} />
                </Row>
                <Ranking key={scope + season} scope={scope} season={season} />
              </Stack>
            )
          }}
        </CurrentSeason>
      </AccountGate>
    </Screen>
  )
}
