import type { ComponentType, ReactNode } from 'react';
import { ChecklistScreen } from '../checklist/checklist-screen';
import { ElevatorScreen } from '../elevator/elevator-screen';
import { ElevatorsScreen } from '../elevator/elevators-screen';
import { FindingScreen } from '../findings/finding-screen';
import { HoldScreen } from '../hold/hold-screen';
import { MediaScreen } from '../media/media-screen';
import { PartsScreen } from '../parts/parts-screen';
import { ReportScreen } from '../report/report-screen';
import { ScanScreen } from '../scan/scan-screen';
import { SignatureScreen } from '../signature/signature-screen';
import { ChangeStatusScreen } from '../status/change-status-screen';
import { TaskScreen } from '../task-detail/task-screen';
import { TaskScope } from './task-scope';

function inTask<Props extends { route: { params: { taskId: string } } }>(
  Content: ComponentType<Props>,
): (props: Props) => ReactNode {
  return (props) => (
    <TaskScope taskId={props.route.params.taskId}>
      <Content {...props} />
    </TaskScope>
  );
}

/** The screens of a visit by route, each given the task that its route names. */
export const visitScreens = {
  Task: inTask(TaskScreen),
  Scan: inTask(ScanScreen),
  Elevators: inTask(ElevatorsScreen),
  Elevator: inTask(ElevatorScreen),
  Checklist: inTask(ChecklistScreen),
  Media: inTask(MediaScreen),
  Finding: inTask(FindingScreen),
  Hold: inTask(HoldScreen),
  Parts: inTask(PartsScreen),
  Signature: inTask(SignatureScreen),
  ChangeStatus: inTask(ChangeStatusScreen),
  Report: inTask(ReportScreen),
};
