package app.pintele.keyboard.core;

import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.nio.charset.StandardCharsets;
import java.nio.file.Path;
import java.nio.file.Paths;

/** Runs the core for the tests: a JSON command on each line in, and a JSON answer on each out. */
final class Driver {
  private final Path assets;
  private FakeHost host;
  private Keyboard keyboard;
  // As on the phone, the height and the picture go stale unless the core asks for new ones.
  private float height;
  private Recording painted;

  private Driver(Path assets) {
    this.assets = assets;
  }

  public static void main(String[] args) throws Exception {
    Driver driver = new Driver(Paths.get(args[0]));
    BufferedReader in =
        new BufferedReader(new InputStreamReader(System.in, StandardCharsets.UTF_8));
    for (String line = in.readLine(); line != null; line = in.readLine()) {
      try {
        System.out.println(Reply.json(Reply.object("answer", driver.run(Json.parse(line)))));
      } catch (RuntimeException error) {
        String where = error + " at " + error.getStackTrace()[0];
        System.out.println(Reply.json(Reply.object("error", where)));
      }
    }
  }

  private Object run(Json command) throws Exception {
    switch (command.get("do").text()) {
      case "echo":
        return command.get("value").value;
      case "text":
        return host.before + host.selected;
      case "events":
        return host.events;
      case "preferences":
        return host.preferences;
      case "layout":
        return keyboard.layout.name;
      case "keys":
        return keyboard.grid.cells;
      case "popup":
        return keyboard.touches.popup;
      case "size":
        if (host.needsMeasure) height = keyboard.height();
        host.needsMeasure = false;
        return Reply.object("height", height, "headroom", keyboard.headroom());
      case "painted":
        if (host.needsPaint) keyboard.paint(painted = new Recording());
        host.needsPaint = false;
        return painted.items;
      case "picture":
        Path font = assets.resolve("fonts/SILEOTSR.ttf");
        Picture picture = new Picture(keyboard.grid.panel.width(), keyboard.height(), font);
        keyboard.paint(picture);
        picture.save(Paths.get(command.get("file").text()));
        return null;
      default:
        act(command);
        return null;
    }
  }

  private void act(Json command) {
    int finger = (int) command.get("finger").number();
    float x = command.get("x").number();
    float y = command.get("y").number();
    switch (command.get("do").text()) {
      case "install":
        host = new FakeHost(assets);
        break;
      case "launch":
        keyboard = new Keyboard(host);
        break;
      case "resize":
        keyboard.resize(
            new Screen(
                command.get("width").number(),
                command.get("height").number(),
                command.get("insetLeft").number(),
                command.get("insetRight").number(),
                command.get("insetBottom").number()));
        host.remeasure();
        break;
      case "focus":
        keyboard.start(
            ((Double) command.get("inputType").value).intValue(),
            ((Double) command.get("imeOptions").value).intValue(),
            command.get("restarting").isTrue());
        break;
      case "fill":
        host.before.replace(0, host.before.length(), command.get("before").text());
        host.selected = command.get("selected").text();
        host.readable = !command.get("unreadable").isTrue();
        break;
      case "mirror":
        host.writePreference(Keyboard.MIRRORED_SETTINGS, command.get("json").text());
        keyboard.settingsChanged();
        break;
      case "wait":
        host.pass((int) command.get("ms").number());
        break;
      case "down":
        keyboard.touches.down(finger, x, y);
        break;
      case "move":
        keyboard.touches.move(finger, x, y);
        break;
      case "up":
        keyboard.touches.up(finger, x, y);
        break;
      case "cancel":
        keyboard.touches.cancel();
        break;
      case "explore":
        keyboard.touches.explore(x, y);
        break;
      case "stopExploring":
        keyboard.touches.stopExploring(x, y);
        break;
      default:
        throw new IllegalArgumentException("Unknown command " + command.value);
    }
  }
}
