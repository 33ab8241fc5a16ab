export * from "@/store/syncStatus";
