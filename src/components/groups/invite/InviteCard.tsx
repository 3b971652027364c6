import { invitationText } from '@core/groups/messages'
import type { Group } from '@core/schemas/groups'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { Card } from '@/components/ui/Card'
import { Row, Stack } from '@/components/ui/Layout'
import { CopyButton, ShareButton } from '@/components/ui/ShareButton'
import { Text } from '@/components/ui/Text'
import { BLACK, WHITE } from '@/constants/palette'
import { radius, space } from '@/constants/scales'
import { linkTo } from '@/lib/groups/link'

export function InviteCard({ group }: { group: Group }): ReactNode {
  const link = linkTo(group)
  return (
    <Card>
      <Stack gap="hair">
        <Text variant="overline" tone="muted" align="center">
          Invite your friends with this code
        </Text>
        <Text
          selectable
          variant="display"
          align="center"
          aria-label={`Code ${[...group.code].join(' ')}`}
          style={styles.code}
        >
          {group.code}
        </Text>
      </Stack>
      <View
        accessible
        role="img"
        aria-label="QR code of the invite link"
        style={styles.qr}
      >
        {/* Dark on light in both themes, since some cameras read no other. */}
        <QRCode
          value={link}
          size={200}
          quietZone={24}
          color={BLACK}
          backgroundColor={WHITE}
        />
      </View>
      <Row wrap>
        <ShareButton
          grow
          label="Share link"
          text={invitationText(group, link)}
        />
        <CopyButton grow label="Copy code" text={group.code} />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  code: { letterSpacing: space.xs },
  qr: { alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden' },
})
