-- Saved counts her paused pieces from whichever are fewer: her saves, or the club's paused pieces.
CREATE INDEX ON listings (id) WHERE status = 'paused';
