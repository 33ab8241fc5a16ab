import { AttendanceScreen } from "@/src/components/attendance/AttendanceScreen";
import { WithActivity } from "@/src/components/attendance/WithActivity";

export default function Attendance() {
  return <WithActivity screen={AttendanceScreen} />;
}
