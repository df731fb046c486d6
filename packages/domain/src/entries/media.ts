import { checkFile, checkRoom } from '../rules/media';
import { refuse } from '../wire/errors';
import { checkSiteElevator, recordOf, type Rule } from './rule';

export const mediaRule: Rule<'media'> = {
  collection: 'media',

  check(file, { entityId, payload }, actor) {
    const known = file.media.find((item) => item.id === entityId);
    if (known) return known.by === actor.id ? null : refuse('id_taken');
    if (payload.phase === 'finding') {
      if (payload.kind !== 'photo') return refuse('invalid', 'payload.kind: A finding takes photos only');
      if (!file.findings.some(({ id, answer }) => id === payload.findingId && !answer))
        return refuse('finding_not_open');
    } else if (payload.findingId !== null) {
      return refuse('invalid', 'payload.findingId: Only the phase "finding" names a finding');
    }
    // Only the author's own items count here: a former assignee's may have arrived since the capture.
    const own = file.media.filter((item) => item.by === actor.id);
    return checkSiteElevator(file, payload.elevatorId) ?? checkFile(payload) ?? checkRoom(own, payload);
  },

  apply(draft, entry, actor) {
    draft.add('media', {
      uploadState: 'queued',
      remoteKey: null,
      sha256: null,
      fileLate: false,
      reused: false,
      ...recordOf(draft.file, entry, actor),
    });
  },
};
