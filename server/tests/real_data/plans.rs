//! Plans between province seats over HTTP. Run with `--nocapture` to see the measured figures.

use geodesy::Coordinate;

use crate::fixtures::{calculate_median, read_provinces, read_reference_trips};
use crate::responses::{Conditions, Plan, START_PCT, VehicleModel};
use crate::stations::start_national_app;
use crate::support::TestApp;

const RESERVE_PCT: f64 = 10.0;
const LONG_TRIP_COUNT: usize = 300;

type Trip = (Coordinate, Coordinate);

/// The server on the national data, and its catalogue in order of range.
async fn start_planning_app() -> (TestApp, Vec<VehicleModel>) {
    let app = start_national_app().await;
    let catalogue_path = concat!(env!("CARGO_MANIFEST_DIR"), "/data/vehicle-models.csv");
    app.run_command(&["import-vehicle-models", catalogue_path])
        .await
        .unwrap();
    let mut models: Vec<VehicleModel> = app.server.get("/vehicle-models").await.json();
    models.sort_by(|first, second| first.wltp_combined_km.total_cmp(&second.wltp_combined_km));
    (app, models)
}

async fn request_plan(
    app: &TestApp,
    (from, to): Trip,
    model: &VehicleModel,
    options: &str,
) -> Plan {
    let path = format!(
        "/route?from={},{}&to={},{}&modelId={}&startPct={START_PCT}&{options}",
        from.lat, from.lng, to.lat, to.lng, model.id
    );
    let response = app.server.get(&path).await;
    response.assert_status_ok();
    response.json()
}

fn list_trips(min_distance_km: f64) -> impl Iterator<Item = Trip> {
    read_reference_trips()
        .into_iter()
        .filter(move |trip| trip.distance_km > min_distance_km)
        .map(|trip| (trip.from.get_seat(), trip.to.get_seat()))
}

/// Official distances avoid some shortcuts, so the margin keeps each planned trip over 400 km.
fn list_long_trips() -> Vec<Trip> {
    let trips: Vec<Trip> = list_trips(480.0).take(LONG_TRIP_COUNT).collect();
    assert_eq!(trips.len(), LONG_TRIP_COUNT);
    trips
}

fn find_seat(province_name: &str) -> Coordinate {
    let mut provinces = read_provinces().into_iter();
    provinces
        .find(|province| province.name == province_name)
        .unwrap()
        .get_seat()
}

#[tokio::test]
async fn standard_plans_keep_reserve_when_replayed() {
    let (app, models) = start_planning_app().await;
    let (mut trip_count, mut unreachable_count, mut lowest_pct) = (0, 0, f64::INFINITY);

    for (trip, model) in list_trips(0.0).zip(models.iter().cycle()) {
        let plan = request_plan(&app, trip, model, "").await;
        trip_count += 1;
        unreachable_count += usize::from(!plan.is_reachable());
        lowest_pct = lowest_pct.min(plan.replay_lowest_arrival_pct(model));
    }

    println!(
        "standard, {trip_count} trips, {} models: lowest replayed arrival {lowest_pct:.2} %, \
         {unreachable_count} with an unreachable leg",
        models.len()
    );
    assert_eq!(trip_count, 500);
    assert!(lowest_pct >= RESERVE_PCT);
}

#[tokio::test]
async fn optimized_plans_improve_on_standard() {
    let (app, models) = start_planning_app().await;
    let (mut savings_min, mut cost_ratios, mut duration_ratios) = (vec![], vec![], vec![]);
    let mut lowest_pct = f64::INFINITY;

    for (trip, model) in list_long_trips().into_iter().zip(models.iter().cycle()) {
        let standard = request_plan(&app, trip, model, "mode=standard").await;
        let fastest = request_plan(&app, trip, model, "mode=fastest").await;
        let cheapest = request_plan(&app, trip, model, "mode=cheapest").await;

        assert!(standard.distance_km > 400.0, "{trip:?}");
        for plan in [&fastest, &cheapest] {
            assert!(plan.is_reachable() || !standard.is_reachable(), "{trip:?}");
            lowest_pct = lowest_pct.min(plan.replay_lowest_arrival_pct(model));
        }
        if standard.is_reachable() && standard.destination_charger.is_reachable {
            savings_min.push(standard.total_duration_min - fastest.total_duration_min);
        }
        if let (Some(cheapest_try), Some(fastest_try)) = (cheapest.cost_try, fastest.cost_try) {
            assert!(cheapest_try <= fastest_try, "{trip:?}");
            cost_ratios.extend((fastest_try > 0.0).then(|| cheapest_try / fastest_try));
        }
        duration_ratios.push(cheapest.total_duration_min / fastest.total_duration_min);
    }

    let least_saving_min = savings_min.iter().copied().fold(f64::INFINITY, f64::min);
    let median_saving_min = calculate_median(savings_min);
    println!(
        "{LONG_TRIP_COUNT} long trips: fastest saves a median of {median_saving_min:.1} min \
         (least {least_saving_min:.1}); cheapest has a median of {:.3} of its cost and {:.3} of \
         its time; lowest replayed arrival {lowest_pct:.2} %",
        calculate_median(cost_ratios),
        calculate_median(duration_ratios),
    );
    assert!(least_saving_min >= 0.0);
    assert!(median_saving_min >= 25.0);
    assert!(lowest_pct >= RESERVE_PCT);
}

/// The app opens on the plan for `expectedConditions` when `expectedLowestPct` is below 0, and
/// offers it when that is below the reserve.
#[tokio::test]
async fn plan_for_expected_conditions_keeps_reserve_in_january_and_july() {
    let (app, models) = start_planning_app().await;
    let modes = ["standard", "fastest", "cheapest"].into_iter().cycle();

    for month in [1, 7] {
        let (mut switch_count, mut unreachable_count, mut lowest_pct) = (0, 0, f64::INFINITY);
        for ((trip, model), mode) in list_long_trips()
            .into_iter()
            .zip(models.iter().cycle())
            .zip(modes.clone())
        {
            let mut options = format!("mode={mode}&month={month}");
            let mut plan = request_plan(&app, trip, model, &options).await;
            switch_count += usize::from(plan.expected_lowest_pct < 0.0);
            if plan.expected_lowest_pct < RESERVE_PCT {
                let Conditions {
                    speed_kmh,
                    temperature_c,
                } = plan.expected_conditions;
                options += &format!("&speedKmh={speed_kmh}&temperatureC={temperature_c}");
                plan = request_plan(&app, trip, model, &options).await;
            }
            if plan.is_reachable() {
                lowest_pct = lowest_pct.min(plan.expected_lowest_pct);
            } else {
                unreachable_count += 1;
            }
        }

        println!(
            "month {month}: {switch_count} of {LONG_TRIP_COUNT} plans are below 0 %; after \
             replanning, the lowest is {lowest_pct:.1} % and {unreachable_count} have an \
             unreachable leg"
        );
        assert!(lowest_pct >= RESERVE_PCT);
    }
}

#[tokio::test]
async fn median_model_range_matches_road_tests() {
    let (app, models) = start_planning_app().await;
    let model = &models[models.len() / 2];
    let get_range_km = async |speed_kmh: u32, temperature_c: i32| {
        let path = format!(
            "/route/range?modelId={}&rangeFactor=1&speedKmh={speed_kmh}&temperatureC={temperature_c}",
            model.id
        );
        app.get_json(&path).await["rangeKm"].as_f64().unwrap()
    };

    let mild_km = get_range_km(90, 20).await;
    let share_at_130 = get_range_km(130, 20).await / model.wltp_combined_km;
    let share_at_90 = mild_km / model.wltp_combined_km;
    let loss_at_0 = 1.0 - get_range_km(90, 0).await / mild_km;
    let loss_at_minus_10 = 1.0 - get_range_km(90, -10).await / mild_km;

    println!(
        "share of WLTP: {share_at_130:.3} at 130 km/h, {share_at_90:.3} at 90 km/h; \
         loss: {loss_at_0:.3} at 0 °C, {loss_at_minus_10:.3} at -10 °C"
    );
    assert!((0.55..=0.68).contains(&share_at_130));
    assert!((0.88..=1.05).contains(&share_at_90));
    assert!((0.12..=0.25).contains(&loss_at_0));
    assert!((0.25..=0.40).contains(&loss_at_minus_10));
}

#[tokio::test]
async fn climb_to_konya_uses_more_energy_than_return_to_antalya() {
    let (app, models) = start_planning_app().await;
    let model = &models[models.len() / 2];
    let (antalya, konya) = (find_seat("Antalya"), find_seat("Konya"));
    let conditions = "speedKmh=120&temperatureC=20";

    let climb_kwh = request_plan(&app, (antalya, konya), model, conditions)
        .await
        .energy_kwh;
    let descent_kwh = request_plan(&app, (konya, antalya), model, conditions)
        .await
        .energy_kwh;

    println!("Antalya to Konya {climb_kwh} kWh, return {descent_kwh} kWh");
    assert!(climb_kwh > descent_kwh);
}

#[tokio::test]
async fn fastest_plan_can_leave_remote_town() {
    let (app, models) = start_planning_app().await;
    let model = models
        .iter()
        .find(|model| model.wltp_combined_km >= 400.0)
        .unwrap();
    let trip_to_hinis = (find_seat("Erzincan"), Coordinate::new(39.36, 41.70));

    let fastest = request_plan(&app, trip_to_hinis, model, "mode=fastest").await;

    assert!(fastest.is_reachable());
    assert!(fastest.destination_charger.is_reachable);
}
