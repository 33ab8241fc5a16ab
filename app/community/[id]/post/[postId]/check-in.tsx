import { CheckInScreen } from "@/src/components/attendance/CheckInScreen";
import { WithActivity } from "@/src/components/attendance/WithActivity";

export default function CheckIn() {
  return <WithActivity screen={CheckInScreen} />;
}
