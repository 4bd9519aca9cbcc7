//! Energy use, charging time and charging stop selection.
