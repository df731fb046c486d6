import type { Exception } from '@emt/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import Images from 'lucide-react-native/icons/images';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PowerOff from 'lucide-react-native/icons/power-off';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { BadgeLook } from '../../design';

export const exceptionLooks: Record<Exception, BadgeLook> = {
  unsafe: { icon: OctagonAlert, tone: 'danger' },
  out_of_service: { icon: PowerOff, tone: 'danger' },
  elevator_added: { icon: ListPlus, tone: 'caution' },
  mocked: { icon: MapPinX, tone: 'caution' },
  reused_photo: { icon: Images, tone: 'caution' },
  finding: { icon: TriangleAlert, tone: 'caution' },
  off_site: { icon: MapPinOff, tone: 'caution' },
  no_fix: { icon: LocateOff, tone: 'caution' },
  poor_accuracy: { icon: Locate, tone: 'caution' },
  wrong_clock: { icon: ClockAlert, tone: 'caution' },
  short_visit: { icon: Timer, tone: 'caution' },
  files_missing: { icon: CloudOff, tone: 'caution' },
  late_evidence: { icon: History, tone: 'caution' },
  resubmitted: { icon: Undo2, tone: 'caution' },
};
