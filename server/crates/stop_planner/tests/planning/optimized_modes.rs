use stop_planner::Mode;

use crate::scenario::*;

#[test]
fn fastest_prefers_powerful_charger_to_furthest() {
    let mut scenario = Scenario::on_motorway(400).with_stations(&[220.0, 400.0]);
    scenario.add_station(265.0).charger.power_kw = 30.0;

    assert_eq!(scenario.plan_stops_km(Mode::Standard), [265]);
    assert_eq!(scenario.plan_stops_km(Mode::Fastest), [220]);
}

#[test]
fn fastest_charges_only_what_the_trip_needs() {
    let plan = Scenario::on_motorway(350)
        .with_stations(&[250.0, 350.0])
        .plan_trip(Mode::Fastest);

    assert_eq!(list_charge_targets(&plan), [40]);
}

#[test]
fn charges_above_target_to_close_a_gap() {
    let scenario = Scenario::on_motorway(530).with_stations(&[250.0, 530.0]);

    assert!(!scenario.plan_trip(Mode::Standard).is_reachable());
    for mode in [Mode::Fastest, Mode::Cheapest] {
        let plan = scenario.plan_trip(mode);
        assert!(plan.is_reachable());
        assert_eq!(list_charge_targets(&plan), [93]);
    }
}

#[test]
fn adds_a_stop_before_charging_above_target() {
    let mut scenario = Scenario::on_motorway(495).with_stations(&[250.0, 495.0]);
    scenario.add_station(400.0).charger.power_kw = 30.0;

    assert_eq!(scenario.plan_stops_km(Mode::Fastest), [250, 400]);
}

#[test]
fn marks_gap_that_a_full_battery_cannot_close() {
    let plan = Scenario::on_motorway(700)
        .with_stations(&[200.0, 600.0])
        .plan_trip(Mode::Fastest);

    assert_eq!(list_reachability(&plan), [true, false, true]);
}

#[test]
fn charges_to_full_before_unreachable_leg() {
    let plan = Scenario::on_motorway(570)
        .with_stations(&[250.0])
        .plan_trip(Mode::Fastest);

    assert_eq!(list_charge_targets(&plan), [100]);
    assert_eq!(list_reachability(&plan), [true, false]);
}

#[test]
fn optimizes_rest_of_trip_that_starts_below_reserve() {
    let mut scenario = Scenario::on_motorway(400).with_stations(&[5.0, 200.0, 400.0]);
    scenario.add_station(240.0).charger.power_kw = 30.0;
    scenario.request.start_pct = 6.0;

    assert_eq!(scenario.plan_stops_km(Mode::Standard), [5, 240]);
    assert_eq!(scenario.plan_stops_km(Mode::Fastest), [5, 200]);
}

#[test]
fn cheapest_makes_no_extra_stop_for_a_negligible_saving() {
    let mut scenario = Scenario::on_motorway(400).with_stations(&[250.0, 400.0]);
    scenario.add_station(350.0).price_try_per_kwh = Some(9.0);

    assert_eq!(scenario.plan_stops_km(Mode::Cheapest), [250]);
}

#[test]
fn cheapest_prefers_lower_price_within_time_limit() {
    let mut scenario = Scenario::on_motorway(400).with_stations(&[260.0, 400.0]);
    let cheap = scenario.add_station(250.0);
    (cheap.price_try_per_kwh, cheap.charger.power_kw) = (Some(7.0), 60.0);

    assert_eq!(scenario.plan_stops_km(Mode::Fastest), [260]);
    assert_eq!(scenario.plan_stops_km(Mode::Cheapest), [250]);
}

#[test]
fn cheapest_stays_within_15_pct_of_fastest_time() {
    let mut scenario = Scenario::on_motorway(400).with_stations(&[260.0, 400.0]);
    let cheap = scenario.add_station(250.0);
    (cheap.price_try_per_kwh, cheap.charger.power_kw) = (Some(1.0), 20.0);

    let [fastest, cheapest] = [Mode::Fastest, Mode::Cheapest].map(|mode| scenario.plan_trip(mode));

    assert!(cheapest.sum_duration_min() <= fastest.sum_duration_min() * 1.15);
}

#[test]
fn cheapest_counts_unknown_price_as_highest() {
    let mut scenario = Scenario::on_motorway(400).with_stations(&[240.0]);
    scenario.add_station(260.0).price_try_per_kwh = None;
    scenario.add_station(400.0).price_try_per_kwh = Some(16.0);

    assert_eq!(scenario.plan_stops_km(Mode::Cheapest), [240]);
}

#[test]
fn fastest_finds_powerful_charger_among_many() {
    let mut scenario = Scenario::on_motorway(400);
    for north_km in 1..=400 {
        scenario.add_station(north_km.into()).charger.power_kw =
            if north_km == 237 { 180.0 } else { 40.0 };
    }

    assert_eq!(scenario.plan_stops_km(Mode::Fastest), [237]);
}
