package app.pintele.keyboard.core;

import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.stream.Collectors;

/** Writes the driver's answers as JSON, in ASCII. */
final class Reply {
  private Reply() {}

  static Map<Object, Object> object(Object... namesAndValues) {
    Map<Object, Object> members = new LinkedHashMap<>();
    for (int i = 0; i < namesAndValues.length; i += 2) {
      members.put(namesAndValues[i], namesAndValues[i + 1]);
    }
    return members;
  }

  static String json(Object value) {
    if (value instanceof String) return quoted((String) value);
    if (value instanceof Box) {
      Box box = (Box) value;
      return json(
          object("left", box.left, "top", box.top, "right", box.right, "bottom", box.bottom));
    }
    if (value instanceof Cell) {
      return json(object("name", ((Cell) value).key.name, "box", ((Cell) value).box));
    }
    if (value instanceof Popup) {
      return json(object("frame", ((Popup) value).frame, "cells", ((Popup) value).cells));
    }
    if (value instanceof List) {
      return ((List<?>) value).stream().map(Reply::json).collect(Collectors.joining(",", "[", "]"));
    }
    if (value instanceof Map) {
      Map<?, ?> members = (Map<?, ?>) value;
      return members.keySet().stream()
          .map(name -> json(name) + ":" + json(members.get(name)))
          .collect(Collectors.joining(",", "{", "}"));
    }
    return String.valueOf(value);
  }

  private static String quoted(String text) {
    StringBuilder quoted = new StringBuilder("\"");
    for (char c : text.toCharArray()) {
      if (c >= ' ' && c <= '~' && c != '"' && c != '\\') quoted.append(c);
      else quoted.append(String.format("\\u%04x", (int) c));
    }
    return quoted.append('"').toString();
  }
}
