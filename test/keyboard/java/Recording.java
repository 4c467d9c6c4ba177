package app.pintele.keyboard.core;

import java.util.ArrayList;
import java.util.List;

/** Lists what is painted. It needs no fonts: every text is taken to be half its size wide. */
final class Recording implements Surface {
  final List<Object> items = new ArrayList<>();

  @Override
  public void fill(Box box, float radius, int colour) {
    items.add(Reply.object("fill", hex(colour), "box", box));
  }

  @Override
  public void line(float fromX, float fromY, float toX, float toY, float thickness, int colour) {
    items.add(Reply.object("line", hex(colour), "x", toX, "y", toY));
  }

  @Override
  public void text(String text, Face face, float size, float left, float baseline, int colour) {
    items.add(Reply.object("text", text, "face", face.name(), "x", left, "y", baseline));
  }

  @Override
  public float measure(String text, Face face, float size) {
    return size / 2;
  }

  static String hex(int colour) {
    return "#" + Integer.toHexString(colour).substring(2).toUpperCase();
  }
}
