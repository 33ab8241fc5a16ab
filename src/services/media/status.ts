export * from "@/store/uploads";
