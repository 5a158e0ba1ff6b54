// Runs in the guest. Multiplexes channels over one virtio serial port; GuestLink.ts is its peer.
// A channel leads to the system bus, to a new virtual Bluetooth controller or to a shell command.
#define _GNU_SOURCE
#include <err.h>
#include <fcntl.h>
#include <poll.h>
#include <signal.h>
#include <stdint.h>
#include <stdlib.h>
#include <sys/socket.h>
#include <sys/un.h>
#include <unistd.h>

// Channel 0 is the serial port itself.
enum { CHANNEL_COUNT = 256, MAX_PAYLOAD_LENGTH = 16384 };
enum frame_type { OPEN_BUS, OPEN_CONTROLLER, OPEN_COMMAND, DATA, CLOSE };

struct frame {
  struct {
    uint8_t type;
    uint8_t channel;
    uint16_t length;
  } header;
  char payload[MAX_PAYLOAD_LENGTH + 1];
};

static struct pollfd channels[CHANNEL_COUNT];
static int port;

static void read_port(void *buffer, size_t length) {
  for (size_t offset = 0; offset < length;) {
    ssize_t count = read(port, (char *)buffer + offset, length - offset);
    if (count <= 0) err(1, "read from the serial port");
    offset += count;
  }
}

static void send_frame(struct frame *frame) {
  size_t length = sizeof frame->header + frame->header.length;
  if (write(port, frame, length) != (ssize_t)length) err(1, "write to the serial port");
}

// The bus takes a client's identity from its effective ids at connect time.
static int open_bus(uid_t user_id) {
  struct sockaddr_un address = {AF_UNIX, "/run/dbus/system_bus_socket"};
  int descriptor = socket(AF_UNIX, SOCK_STREAM | SOCK_CLOEXEC, 0);
  if (setegid(user_id) || seteuid(user_id)) err(1, "drop privileges");
  if (connect(descriptor, (struct sockaddr *)&address, sizeof address)) err(1, "connect");
  if (seteuid(0) || setegid(0)) err(1, "restore privileges");
  return descriptor;
}

static int open_command(const char *command) {
  int pipe_ends[2];
  if (pipe2(pipe_ends, O_CLOEXEC)) err(1, "pipe2");
  if (fork() == 0) {
    signal(SIGCHLD, SIG_DFL);
    dup2(pipe_ends[1], STDOUT_FILENO);
    dup2(pipe_ends[1], STDERR_FILENO);
    execl("/bin/sh", "sh", "-c", command, NULL);
    err(1, "execl");
  }
  close(pipe_ends[1]);
  return pipe_ends[0];
}

static void close_channel(uint8_t channel) {
  if (channels[channel].fd < 0) return;
  close(channels[channel].fd);
  channels[channel].fd = -1;
  send_frame(&(struct frame){.header = {CLOSE, channel, 0}});
}

static void handle_host_frame(void) {
  struct frame frame;
  read_port(&frame.header, sizeof frame.header);
  if (frame.header.length > MAX_PAYLOAD_LENGTH) errx(1, "the frame exceeds MAX_PAYLOAD_LENGTH");
  read_port(frame.payload, frame.header.length);
  frame.payload[frame.header.length] = '\0';

  int *descriptor = &channels[frame.header.channel].fd;
  switch (frame.header.type) {
    case OPEN_BUS:
      *descriptor = open_bus(atoi(frame.payload));
      break;
    case OPEN_CONTROLLER:
      *descriptor = open("/dev/vhci", O_RDWR | O_CLOEXEC);
      break;
    case OPEN_COMMAND:
      *descriptor = open_command(frame.payload);
      break;
    case DATA:
      // Fails for a channel that has just closed and for a controller that is powered off.
      if (write(*descriptor, frame.payload, frame.header.length) < 0) warn("write to a channel");
      break;
    case CLOSE:
      close_channel(frame.header.channel);
      break;
  }
}

static void forward_to_host(uint8_t channel) {
  struct frame frame = {.header = {DATA, channel, 0}};
  ssize_t count = read(channels[channel].fd, frame.payload, MAX_PAYLOAD_LENGTH);
  frame.header.length = count;
  if (count > 0) send_frame(&frame);
  else close_channel(channel);
}

int main(int argument_count, char **arguments) {
  if (argument_count != 2) errx(2, "usage: agent SERIAL_PORT");
  signal(SIGPIPE, SIG_IGN);
  signal(SIGCHLD, SIG_IGN);
  port = open(arguments[1], O_RDWR | O_CLOEXEC);
  if (port < 0) err(1, "open %s", arguments[1]);
  for (int channel = 0; channel < CHANNEL_COUNT; channel++) {
    channels[channel] = (struct pollfd){.fd = channel == 0 ? port : -1, .events = POLLIN};
  }

  while (poll(channels, CHANNEL_COUNT, -1) > 0) {
    for (int channel = 1; channel < CHANNEL_COUNT; channel++) {
      if (channels[channel].revents) forward_to_host(channel);
    }
    if (channels[0].revents) handle_host_frame();
  }
  err(1, "poll");
}
