"""Development entry points, fake senders and seed data. Production never imports them."""
