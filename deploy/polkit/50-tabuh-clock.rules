// Lets the Administrator set the box's time from the phone. Setting it pauses NTP for a moment.
polkit.addRule(function (action, subject) {
  var isClockAction =
    action.id === 'org.freedesktop.timedate1.set-time' ||
    action.id === 'org.freedesktop.timedate1.set-ntp';
  if (isClockAction && subject.user === 'tabuh') {
    return polkit.Result.YES;
  }
});
