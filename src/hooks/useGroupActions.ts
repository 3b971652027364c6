import { api } from '@core/api'
import type { Group, Player } from '@core/schemas/groups'
import { inSentence } from '@core/wording'

import { messageOf } from '@/lib/api/errors'
import { request } from '@/lib/api/request'
import { confirm, type Question, toast } from '@/stores/prompts'

import { usePlayerMutation } from './useScreenQuery'

/** Each resolves to whether it was done. */
interface GroupActions {
  setFirstRound: (roundId: string | null) => Promise<boolean>
  renewCode: () => Promise<boolean>
  handOver: (member: Player) => Promise<boolean>
  remove: (member: Player) => Promise<boolean>
  letBack: (member: Player) => Promise<boolean>
  leave: (myId: string) => Promise<boolean>
  destroy: () => Promise<boolean>
}

/** Running a group. Whatever destroys something asks first. */
export function useGroupActions(group: Group): GroupActions {
  const { mutateAsync } = usePlayerMutation((change: () => Promise<unknown>) =>
    change(),
  )
  const { id } = group
  const groupName = inSentence(group.name)

  async function act(
    change: () => Promise<unknown>,
    done: string,
    question?: Question,
  ): Promise<boolean> {
    if (question && !(await confirm({ ...question, destructive: true })))
      return false
    try {
      await mutateAsync(change)
      toast(done)
      return true
    } catch (error) {
      toast(messageOf(error))
      return false
    }
  }

  return {
    setFirstRound: (firstRoundId) =>
      act(
        () =>
          request(api.changeGroup, { params: { id }, body: { firstRoundId } }),
        'First round saved',
      ),
    renewCode: () =>
      act(() => request(api.renewCode, { params: { id } }), 'New code made', {
        title: 'Make a new code?',
        message: `${group.code} and every link with it will stop working. Members stay in.`,
        action: 'Make new code',
      }),
    handOver: ({ userId, displayName }) =>
      act(
        () =>
          request(api.changeGroup, {
            params: { id },
            body: { ownerId: userId },
          }),
        'Group handed over',
        {
          title: `Hand over to ${inSentence(displayName)}?`,
          message: `They will run ${groupName}, and only they can give it back. You stay a member.`,
          action: 'Hand over',
        },
      ),
    remove: ({ userId, displayName }) =>
      act(
        () => request(api.removeMember, { params: { id, uid: userId } }),
        'Member removed',
        {
          title: `Remove ${inSentence(displayName)}?`,
          message:
            "They keep their points, but can't rejoin until you let them back.",
          action: 'Remove',
        },
      ),
    letBack: ({ userId }) =>
      act(
        () => request(api.letBack, { params: { id, uid: userId } }),
        'They can rejoin with the code',
      ),
    leave: (uid) =>
      act(
        () => request(api.removeMember, { params: { id, uid } }),
        'You left the group',
        {
          title: `Leave ${groupName}?`,
          message: 'You keep your points, and can rejoin with the code.',
          action: 'Leave',
        },
      ),
    destroy: () =>
      act(() => request(api.deleteGroup, { params: { id } }), 'Group deleted', {
        title: `Delete ${groupName}?`,
        message:
          "Its table goes for every member, and can't be brought back. Everyone keeps their own points.",
        action: 'Delete',
      }),
  }
}
