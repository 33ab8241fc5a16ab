import "@/src/platform/startup";
import "expo-router/entry";
import "@/src/services/announcements/task";
import "@/src/services/tracking/task";
import { watchDevice } from "@/src/services/device";

// The database opens while the first screen is still loading.
watchDevice();
