import { type ReactNode, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { SeasonCalendar } from '@/components/calendar/SeasonCalendar'
import { Freshness, Loaded } from '@/components/ui/Loaded'
import { Screen } from '@/components/ui/Screen'
import { useRounds } from '@/hooks/useSeason'

export function CalendarScreen(): ReactNode {
  const rounds = useRounds()
  const scroll = useRef<ScrollView>(null)
  const shown = rounds.data ? [rounds] : []
  return (
    <Screen
      title="Calendar"
      scrollRef={scroll}
      pinned={<Freshness queries={shown} place="banner" />}
    >
      <Loaded
        bare
        queries={{ rounds }}
        failure="No calendar yet — connect to load"
      >
        {({ rounds }) => (
          <SeasonCalendar
            rounds={rounds}
            scrollTo={(y) => scroll.current?.scrollTo({ y, animated: false })}
          />
        )}
      </Loaded>
      <Freshness queries={shown} place="footer" />
    </Screen>
  )
}
