declare const bundled: { migrations: Record<string, string> };
export default bundled;
