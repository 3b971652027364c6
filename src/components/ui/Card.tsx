import { Children, Fragment, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { radius, space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'

import { Row, Stack } from './Layout'
import { Text } from './Text'

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const { card, line } = useTheme()
  return (
    <View
      {...rest}
      style={[styles.card, { backgroundColor: card, borderColor: line }, style]}
    />
  )
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().line }} />
}

/** A card of rows that reach its edges, with a line between them. */
export function ListCard({ children, ...rest }: ViewProps): ReactNode {
  return (
    <Card {...rest} style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  )
}

interface SectionProps {
  title: string
  action?: ReactNode
  children: ReactNode
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Stack gap={action ? 'hair' : 'sm'} style={!action && styles.section}>
      <Row style={styles.sectionHead}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action}
      </Row>
      <Stack gap="md">{children}</Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    overflow: 'hidden',
  },
  list: { padding: 0, gap: 0 },
  section: { marginTop: space.xs },
  sectionHead: { justifyContent: 'space-between', paddingHorizontal: space.xs },
})
