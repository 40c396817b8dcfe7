/**
 * C# 5, which Windows PowerShell compiles. `Run` waits for the window and prints the screen's
 * `width height`. It then applies each input line `mode left top width height` and prints the size
 * again, until its input closes or the window is gone.
 */
export const WINDOWS_PLACEMENT_SOURCE = `
using System;
using System.Diagnostics;
using System.Runtime.InteropServices;
using System.Threading;

public static class BoothlineWindow {
  const int GW_HWNDNEXT = 2, GWL_EXSTYLE = -20;
  const int WS_EX_TOOLWINDOW = 0x80, WS_EX_NOACTIVATE = 0x8000000;
  const int SM_CXSCREEN = 0, SM_CYSCREEN = 1;
  const uint SWP_NOACTIVATE = 0x10, SWP_SHOWWINDOW = 0x40, SWP_HIDEWINDOW = 0x80;
  const uint SWP_NOSENDCHANGING = 0x400;
  static readonly IntPtr HWND_TOPMOST = new IntPtr(-1);
  static readonly IntPtr DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE = new IntPtr(-3);

  [DllImport("user32.dll")] static extern bool AttachThreadInput(uint from, uint to, bool attach);
  [DllImport("user32.dll")] static extern IntPtr GetForegroundWindow();
  [DllImport("user32.dll")] static extern int GetSystemMetrics(int index);
  [DllImport("user32.dll")] static extern IntPtr GetWindow(IntPtr window, int relation);
  [DllImport("user32.dll")] static extern int GetWindowLong(IntPtr window, int index);
  [DllImport("user32.dll")] static extern uint GetWindowThreadProcessId(IntPtr window, IntPtr pid);
  [DllImport("user32.dll")] static extern bool IsWindow(IntPtr window);
  [DllImport("user32.dll")] static extern bool IsWindowVisible(IntPtr window);
  [DllImport("user32.dll")] static extern bool SetForegroundWindow(IntPtr window);
  [DllImport("user32.dll")] static extern IntPtr SetThreadDpiAwarenessContext(IntPtr context);
  [DllImport("user32.dll")] static extern int SetWindowLong(IntPtr window, int index, int value);
  [DllImport("user32.dll")] static extern bool SetWindowPos(
    IntPtr window, IntPtr after, int left, int top, int width, int height, uint flags);
  [DllImport("kernel32.dll")] static extern uint GetCurrentThreadId();

  static IntPtr previousForeground;

  static IntPtr WaitForWindow(int browserPid, string title) {
    while (true) {
      using (Process browser = Process.GetProcessById(browserPid)) {
        if (browser.MainWindowTitle.Contains(title)) return browser.MainWindowHandle;
      }
      Thread.Sleep(100);
    }
  }

  static IntPtr GetVisibleWindowBelow(IntPtr window) {
    do window = GetWindow(window, GW_HWNDNEXT);
    while (window != IntPtr.Zero && !IsWindowVisible(window));
    return window;
  }

  // Windows lets a thread change the foreground only if it shares the foreground thread's input.
  static void Activate(IntPtr window) {
    uint foregroundThread = GetWindowThreadProcessId(GetForegroundWindow(), IntPtr.Zero);
    AttachThreadInput(GetCurrentThreadId(), foregroundThread, true);
    SetForegroundWindow(window);
    AttachThreadInput(GetCurrentThreadId(), foregroundThread, false);
  }

  static void Place(IntPtr window, string[] fields) {
    bool isFullScreen = fields[0] == "fullScreen";
    IntPtr foreground = GetForegroundWindow();
    if (foreground != window) previousForeground = foreground;
    else if (!isFullScreen) Activate(previousForeground);

    int style = GetWindowLong(window, GWL_EXSTYLE) | WS_EX_TOOLWINDOW;
    SetWindowLong(window, GWL_EXSTYLE,
      isFullScreen ? style & ~WS_EX_NOACTIVATE : style | WS_EX_NOACTIVATE);
    // Without SWP_NOSENDCHANGING, a kiosk window resets itself to the size of the screen.
    uint visibility = fields[0] == "hidden" ? SWP_HIDEWINDOW : SWP_SHOWWINDOW;
    SetWindowPos(window, HWND_TOPMOST, int.Parse(fields[1]), int.Parse(fields[2]),
      int.Parse(fields[3]), int.Parse(fields[4]), visibility | SWP_NOACTIVATE | SWP_NOSENDCHANGING);
    if (isFullScreen && foreground != window) Activate(window);
  }

  public static void Run(int browserPid, string title) {
    SetThreadDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE);
    IntPtr window = WaitForWindow(browserPid, title);
    previousForeground = GetVisibleWindowBelow(window);
    while (IsWindow(window)) {
      Console.WriteLine(GetSystemMetrics(SM_CXSCREEN) + " " + GetSystemMetrics(SM_CYSCREEN));
      string line = Console.ReadLine();
      if (line == null) return;
      Place(window, line.Split(' '));
    }
  }
}`;
