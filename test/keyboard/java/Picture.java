package app.pintele.keyboard.core;

import java.awt.Font;
import java.awt.FontFormatException;
import java.awt.font.FontRenderContext;
import java.awt.font.TextLayout;
import java.io.IOException;
import java.nio.charset.StandardCharsets;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Base64;
import java.util.Locale;

/**
 * Paints an SVG file, since a browser shapes text with the same library as Android. Java2D only
 * measures: it misplaces a mark that follows a ZWNJ.
 */
final class Picture implements Surface {
  private final StringBuilder svg = new StringBuilder();
  private final Font bundled;

  Picture(float width, float height, Path font) throws IOException, FontFormatException {
    bundled = Font.createFont(Font.TRUETYPE_FONT, font.toFile());
    add("<svg xmlns='http://www.w3.org/2000/svg' width='%f' height='%f'>", width, height);
    add(
        "<style>@font-face { font-family: bundled; src: url(data:font/ttf;base64,%s) }</style>",
        Base64.getEncoder().encodeToString(Files.readAllBytes(font)));
  }

  void save(Path file) throws IOException {
    Files.write(file, (svg + "</svg>").getBytes(StandardCharsets.UTF_8));
  }

  @Override
  public void fill(Box box, float radius, int colour) {
    add(
        "<rect x='%f' y='%f' width='%f' height='%f' rx='%f' fill='%s'/>",
        box.left, box.top, box.width(), box.height(), radius, Recording.hex(colour));
  }

  @Override
  public void line(float fromX, float fromY, float toX, float toY, float thickness, int colour) {
    add(
        "<path d='M%f %f %f %f' stroke-width='%f' stroke='%s' stroke-linecap='round'/>",
        fromX, fromY, toX, toY, thickness, Recording.hex(colour));
  }

  @Override
  public void text(String text, Face face, float size, float left, float baseline, int colour) {
    TextLayout shaped = shape(text, face, size);
    add(
        "<text x='%f' y='%f' text-anchor='middle' direction='%s' font-family='%s' font-size='%f'"
            + " fill='%s'>%s</text>",
        left + shaped.getAdvance() / 2,
        baseline,
        shaped.isLeftToRight() ? "ltr" : "rtl",
        face == Face.BUNDLED ? "bundled" : "sans-serif",
        size,
        Recording.hex(colour),
        text.replace("&", "&amp;").replace("<", "&lt;"));
  }

  @Override
  public float measure(String text, Face face, float size) {
    return shape(text, face, size).getAdvance();
  }

  private TextLayout shape(String text, Face face, float size) {
    Font font = face == Face.BUNDLED ? bundled : new Font(Font.SANS_SERIF, Font.PLAIN, 1);
    return new TextLayout(text, font.deriveFont(size), new FontRenderContext(null, true, true));
  }

  private void add(String format, Object... values) {
    svg.append(String.format(Locale.ROOT, format, values));
  }
}
