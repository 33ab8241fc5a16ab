import "@/src/platform/startup";
import "expo-router/entry";
import "@/src/services/announcements/task";
import "@/src/services/tracking/task";
import { watchSession } from "@/src/services/session/watch";

// Here and not in a screen, since the system may start the app for a background task alone.
watchSession();
