import { wrapText } from "./textWrapping";

const STYLE = { fontSize: 10 };

test.each([
  ["breaks at spaces", "one two three", 45, ["one two", "three"]],
  ["breaks inside a word that is wider than the line", "WWWWW", 25, ["WW", "WW", "W"]],
  ["fits more narrow glyphs on a line", "iiiii", 25, ["iiiii"]],
  ["breaks CJK text without spaces", "電気工事一式", 35, ["電気工", "事一式"]],
  ["keeps a combining mark with its letter", "u\u0308u\u0308", 7, ["u\u0308", "u\u0308"]],
  ["keeps emoji sequences whole", "👷🏽‍♀️🇩🇪", 15, ["👷🏽‍♀️", "🇩🇪"]],
  ["does not break at a no-break space", "a 12\u00a0€", 25, ["a", "12\u00a0€"]],
  ["keeps newlines", "Werkstraße 9\r\nBerlin", 500, ["Werkstraße 9", "Berlin"]],
  ["collapses consecutive blank lines", "a\n\n \n\nb", 500, ["a", "", "b"]],
  ["returns no line for empty text", "", 500, []],
])("%s", (_name, text, maxWidth, expected) => {
  expect(wrapText(text, STYLE, maxWidth)).toEqual(expected);
});
