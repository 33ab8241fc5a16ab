const defaults = require("tailwindcss/defaultTheme");
const tokens = require("./src/theme/tokens.json");

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, change(value, name)]),
  );

const channels = (hex) =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
const variables = (palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]),
  );

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./src/**/*.tsx", "./providers/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Phones load each weight as a family of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: mapValues(
      { normal: "Jakarta400", semibold: "Jakarta600", bold: "Jakarta700" },
      (family) => [family, "sans-serif"],
    ),
    fontSize: mapValues(
      {
        xs: [11, 16],
        sm: [13, 18],
        base: [14, 20],
        md: [15, 20],
        lg: [16, 22],
        xl: [18, 24],
        "2xl": [22, 28],
        "3xl": [28, 36],
        "4xl": [44, 52],
      },
      // Text follows a browser's font size, but for the two largest, which would not fit a phone.
      (sizes) =>
        sizes.map((px) => (sizes[0] < 28 ? `${px / 16}rem` : `${px}px`)),
    ),
    // Large text needs the room, so gaps and targets stay as they are.
    spacing: mapValues(defaults.spacing, (size) =>
      size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
    ),
    extend: {
      colors: {
        // Tailwind's reset colours placeholders with this.
        gray: { 400: "rgb(var(--muted))" },
        ...mapValues(
          tokens.light,
          (_, name) => `rgb(var(--${name}) / <alpha-value>)`,
        ),
      },
      borderRadius: { sm: "8px", md: "12px", lg: "16px", xl: "28px" },
      maxWidth: { column: "640px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(tokens.light),
        ".dark:root": variables(tokens.dark),
      }),
  ],
};
