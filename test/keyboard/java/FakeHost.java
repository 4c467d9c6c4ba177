package app.pintele.keyboard.core;

import java.io.IOException;
import java.io.UncheckedIOException;
import java.nio.charset.StandardCharsets;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Comparator;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.PriorityQueue;

/** A text field, preferences and a clock, with a list of what the keyboard asked for. */
final class FakeHost implements Host {
  final StringBuilder before = new StringBuilder();
  String selected = "";
  boolean readable = true;
  final Map<String, String> preferences = new HashMap<>();
  final List<List<Object>> events = new ArrayList<>();
  boolean needsPaint;
  boolean needsMeasure;

  private final Path assets;
  private final PriorityQueue<Timer> timers =
      new PriorityQueue<>(Comparator.comparingInt((Timer timer) -> timer.due));
  private int now;

  FakeHost(Path assets) {
    this.assets = assets;
  }

  void pass(int ms) {
    int end = now + ms;
    while (!timers.isEmpty() && timers.peek().due <= end) {
      now = timers.peek().due;
      timers.poll().task.run();
    }
    now = end;
  }

  @Override
  public String readAsset(String path) {
    try {
      return new String(Files.readAllBytes(assets.resolve(path)), StandardCharsets.UTF_8);
    } catch (IOException cause) {
      throw new UncheckedIOException(cause);
    }
  }

  @Override
  public String readPreference(String name) {
    return preferences.getOrDefault(name, "");
  }

  @Override
  public void writePreference(String name, String value) {
    preferences.put(name, value);
  }

  @Override
  public void commit(String text) {
    note("commit", text);
    selected = "";
    before.append(text);
  }

  @Override
  public boolean hasSelection() {
    return readable && !selected.isEmpty();
  }

  @Override
  public String textBefore(int units) {
    return readable ? before.substring(Math.max(0, before.length() - units)) : "";
  }

  @Override
  public void deleteBefore(int units) {
    before.setLength(before.length() - units);
  }

  @Override
  public void sendDeleteKey() {
    note("deleteKey");
  }

  @Override
  public void performAction(int action) {
    note("action", action);
  }

  @Override
  public void showPicker() {
    note("picker");
  }

  @Override
  public void openLink(String url) {
    note("link", url);
  }

  @Override
  public void playSound() {
    note("sound");
  }

  @Override
  public void vibrate() {
    note("vibrate");
  }

  @Override
  public void speak(String words) {
    note("speak", words);
  }

  @Override
  public void schedule(Runnable task, int delayMs) {
    timers.add(new Timer(task, now + delayMs));
  }

  @Override
  public void unschedule(Runnable task) {
    timers.removeIf(timer -> timer.task == task);
  }

  @Override
  public void repaint() {
    needsPaint = true;
  }

  @Override
  public void remeasure() {
    needsMeasure = true;
  }

  private void note(Object... event) {
    events.add(Arrays.asList(event));
  }

  private static final class Timer {
    final Runnable task;
    final int due;

    Timer(Runnable task, int due) {
      this.task = task;
      this.due = due;
    }
  }
}
