import { isIP } from "node:net";
import path from "node:path";
import { z } from "zod";
import { email } from "@/core/fields";
import { OperatorError } from "./operatorError";

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(min, error).max(max, error));
};

const url = (protocol: RegExp, example: string) =>
  z.string().refine((value) => URL.canParse(value) && protocol.test(value), {
    error: `must be an address like ${example}`,
    abort: true,
  });

const HTTP = /^https?:\/\//i;
const NAMED_RANGES = ["loopback", "linklocal", "uniquelocal"];

function isAddressRange(range: string): boolean {
  const [, address = "", bits = "1"] =
    /^([^/]+)(?:\/(\d+))?$/.exec(range) ?? [];
  const widest = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return NAMED_RANGES.includes(range) || (+bits >= 1 && +bits <= widest);
}

const isEmail = (value: string) => email.safeParse(value).success;

const listOf = (value: string) => value.split(/[\s,;]+/).filter(Boolean);

const LOG_LEVELS = ["silent", "error", "warn", "info", "debug"] as const;

const settings = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: url(HTTP, "https://garasi.example.org")
    .refine(
      (value) => new URL(value).pathname === "/",
      "must have no path: Garasi is served from the root of its host",
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((value) => value.split(/\s*,\s*/))
    .refine(
      (ranges) => ranges.every(isAddressRange),
      "must list the proxies' addresses, like loopback or 10.0.0.0/8,192.168.1.2",
    )
    .optional(),
  DATA_DIR: z.string().default("data"),
  BACKUP_DIR: z.string().optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z
    .string()
    .refine(isEmail, "must be an e-mail address")
    .optional(),
  SIGN_UP: z
    .enum(["open", "invited"], "must be open or invited")
    .default("open"),
  FOUNDERS: z
    .string()
    .transform((value) => listOf(value.toLowerCase()))
    .refine(
      (list) => list.every(isEmail),
      "must list e-mail addresses, like ana@example.org,budi@example.org",
    )
    .optional(),
  DATABASE_URL: url(
    /^postgres(ql)?:\/\//,
    "postgres://user:password@host/garasi",
  ).optional(),
  SMTP_URL: url(/^smtps?:\/\//, "smtps://user:password@host").optional(),
  MAIL_FROM: z.string().optional(),
  MAIL_DAILY_LIMIT: wholeNumber(0, 10_000_000).default(300),
  MAIL_CONNECTIONS: wholeNumber(1, 50).default(4),
  SMTP_ALLOW_CLEARTEXT: z.stringbool("must be true or false").default(false),
  S3_ENDPOINT: url(HTTP, "https://s3.example.org").optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/,
      "must be the team ID and the bundle identifier, like ABCDE12345.id.garasi.app",
    )
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, "must be a name like id.garasi.app")
    .default("id.garasi.app"),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((value) => listOf(value.toUpperCase().replaceAll(":", "")))
    .refine(
      (list) =>
        list.length > 0 && list.every((hex) => /^[\dA-F]{64}$/.test(hex)),
      "must list SHA-256 fingerprints, each of 32 pairs like 14:6D:E9",
    )
    // keytool prints the colons that Android asks for, and apksigner does not.
    .transform((list) => list.map((hex) => hex.replace(/..(?!$)/g, "$&:")))
    .optional(),
  SENTRY_DSN: url(HTTP, "https://key@sentry.example.org/1").optional(),
  RATE_LIMIT: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(600),
  STORAGE_LIMIT_MB: wholeNumber(1, 1_000_000).default(4096),
  DISK_RESERVE_MB: wholeNumber(0, 1_000_000_000).default(200),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`)
    .default("info"),
  WEB_DIR: z.string().optional(),
});

type Settings = z.output<typeof settings>;

function refuse(faults: string[]): never {
  throw new OperatorError(["Check these settings:", ...faults].join("\n  "));
}

const S3_REQUIRED = [
  "S3_ENDPOINT",
  "S3_BUCKET",
  "S3_ACCESS_KEY_ID",
  "S3_SECRET_ACCESS_KEY",
] as const;

export interface S3Settings {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function readS3(values: Settings): S3Settings | undefined {
  if (!S3_REQUIRED.some((name) => values[name])) return undefined;
  const [endpoint, bucket, accessKeyId, secretAccessKey] = S3_REQUIRED.map(
    (name) => values[name],
  );
  if (!endpoint || !bucket || !accessKeyId || !secretAccessKey) {
    refuse(
      S3_REQUIRED.filter((name) => !values[name]).map(
        (name) => `${name} is needed with the other S3 settings`,
      ),
    );
  }
  return {
    bucketUrl: `${endpoint.replace(/\/$/, "")}/${bucket}`,
    region: values.S3_REGION,
    accessKeyId,
    secretAccessKey,
  };
}

/** A misspelt name in a settings file would leave its setting at the default, unnoticed. */
export function requireKnownSettings(names: string[]): void {
  const known = Object.keys(settings.shape);
  const letters = (name: string) =>
    name.toUpperCase().replace(/[^A-Z0-9]/g, "");
  const faults = names
    .filter((name) => !known.includes(name))
    .map((name) => {
      const meant = known.find((each) => letters(each) === letters(name));
      return `${name} is not a setting${meant ? `. Did you mean ${meant}?` : ""}`;
    });
  if (faults.length > 0) refuse(faults);
}

export type Config = ReturnType<typeof readConfig>;

/** An empty setting counts as not set. Errors never repeat a value: it may hold a password. */
export function readConfig(env: Record<string, string | undefined>) {
  const parsed = settings.safeParse(
    Object.fromEntries(
      Object.entries(env).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (!parsed.success) {
    refuse(
      parsed.error.issues.map(
        (issue) => `${issue.path.join()} ${issue.message}`,
      ),
    );
  }
  const values = parsed.data;
  const publicUrl = new URL(
    values.PUBLIC_URL ?? `http://localhost:${values.PORT}`,
  );
  const https = publicUrl.protocol === "https:";
  if (https && !values.SMTP_URL) {
    refuse([
      "SMTP_URL is needed with an https PUBLIC_URL, or nobody would receive a sign-in code",
    ]);
  }
  return {
    port: values.PORT,
    host: values.HOST,
    publicUrl: publicUrl.origin,
    // The server speaks no TLS itself, so https means a proxy in front of it.
    trustProxy: values.TRUST_PROXY ?? (https ? ["loopback"] : false),
    dataDir: path.resolve(values.DATA_DIR),
    backupDir: values.BACKUP_DIR && path.resolve(values.BACKUP_DIR),
    operatorName: values.OPERATOR_NAME,
    operatorEmail: values.OPERATOR_EMAIL,
    signUp: values.SIGN_UP,
    /** The addresses that may found a community. Anyone may where it is not set. */
    founders: values.FOUNDERS,
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    mailDailyLimit: values.MAIL_DAILY_LIMIT,
    mailConnections: values.MAIL_CONNECTIONS,
    smtpAllowCleartext: values.SMTP_ALLOW_CLEARTEXT,
    s3: readS3(values),
    iosAppId: values.IOS_APP_ID,
    androidPackage: values.ANDROID_PACKAGE,
    androidFingerprints: values.ANDROID_CERT_SHA256,
    sentryDsn: values.SENTRY_DSN,
    rateLimit: values.RATE_LIMIT,
    storageLimitMb: values.STORAGE_LIMIT_MB,
    diskReserveMb: values.DISK_RESERVE_MB,
    logLevel: values.LOG_LEVEL,
    webDir: values.WEB_DIR && path.resolve(values.WEB_DIR),
  };
}
